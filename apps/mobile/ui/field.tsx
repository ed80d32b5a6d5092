import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSpokenAlert } from './announcer';
import { Fact } from './fact';
import { Stack } from './layout';
import { Hint, Text } from './text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, where a heading or a picture already says it. */
  hideLabel?: boolean | undefined;
  hint?: string | undefined;
  error?: string | undefined;
}

/** What is wrong with an input; nothing while `message` is empty. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useSpokenAlert(message);
  if (!message) return null;
  return (
    <View role="alert">
      <Fact icon={CircleAlert} tone="red" bold>
        {message}
      </Fact>
    </View>
  );
}

interface FrameProps extends FieldProps {
  /** The id of the hint and the error, for the input to point at. */
  notesId?: string;
  children: ReactNode;
}

/** A label above an input, with its hint and its error below. */
export function Field({ label, hideLabel, hint, error, notesId, children }: FrameProps): ReactNode {
  return (
    <Stack gap="xs">
      {!hideLabel && <Text bold>{label}</Text>}
      {children}
      {hint || error ? (
        <Stack gap="xs" id={notesId}>
          <FieldError message={error} />
          <Hint text={hint} />
        </Stack>
      ) : null}
    </Stack>
  );
}
