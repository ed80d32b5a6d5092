import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

interface MoreButtonProps {
  label: string;
  pages: UseInfiniteQueryResult;
}

/** Fetches the next page of a list, if there is one. */
export function MoreButton({ label, pages }: MoreButtonProps): ReactNode {
  const refusalText = useRefusalText();
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, error, fetchNextPage } = pages;
  if (!hasNextPage) return null;
  return (
    <>
      <Banner
        kind="error"
        message={isFetchNextPageError ? refusalText(error ?? undefined) : undefined}
      />
      <Button icon={ChevronDown} label={label} busy={isFetchingNextPage} onPress={fetchNextPage} />
    </>
  );
}
