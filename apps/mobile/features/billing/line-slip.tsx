import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMaterials } from '@/market/hooks/materials';
import { IconButton } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Row } from '@/ui/layout';
import { MaterialPicture } from '@/ui/pictures/material-picture';
import { Slip } from '@/ui/slip';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { isFreeText } from './bill-draft';
import { LineFields, type LineFieldsProps } from './line-fields';

// Removing a line renumbers all below it, whose fields need not be drawn again.
export const LineSlip = memo(function LineSlip({
  number,
  ...fields
}: LineFieldsProps & { number: number }): ReactNode {
  const { line, reading, onReplace } = fields;
  const { t } = useTranslation('billing');
  const { cramped } = useTheme();
  const name = useMaterials().nameOf(line);
  const title = isFreeText(line) ? t('bill.line', { number }) : name;
  const heading = (
    <Text variant="heading" grow={!cramped}>
      {title}
    </Text>
  );
  return (
    <Slip accessibilityLabel={title} gap="sm">
      <Row wrap={false} gap="md" justify="between">
        <MaterialPicture name={line.materialId} size="medium" />
        {!cramped && heading}
        <RemoveLine
          name={name || title}
          asksFirst={reading.qty > 0}
          onRemove={() => onReplace(line.key, undefined)}
        />
      </Row>
      {cramped && heading}
      <LineFields {...fields} />
    </Slip>
  );
});

interface RemoveLineProps {
  name: string;
  /** A weight would be lost, and the goods may be on the cart already. */
  asksFirst: boolean;
  onRemove(): void;
}

function RemoveLine({ name, asksFirst, onRemove }: RemoveLineProps): ReactNode {
  const { t } = useTranslation('billing', { keyPrefix: 'bill' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        variant="quiet"
        icon={Trash}
        label={t('remove', { name })}
        onPress={asksFirst ? () => setAsking(true) : onRemove}
      />
      {asking && (
        <Dialog
          visible
          title={t('removeTitle', { name })}
          message={t('removeMessage')}
          confirm={{ label: t('removeConfirm'), icon: Trash, variant: 'danger', onPress: onRemove }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
