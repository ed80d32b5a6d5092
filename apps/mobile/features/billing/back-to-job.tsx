import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

/** Leaves a screen whose part of the job is over, or has not begun. */
export function BackToJob({ requestId }: { requestId: string }): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo(`/job/${requestId}`), [requestId]));
  return null;
}
