import type { PublicComment } from '@junk-market/domain';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { RatingNote } from '@/market/deal/rating-note';
import { ReportDialog } from '@/market/people/report-dialog';
import { IconButton } from '@/ui/button';

interface CommentRowProps {
  /** Whose record it is on. */
  userId: string;
  comment: PublicComment;
}

export function CommentRow({ userId, comment }: CommentRowProps): ReactNode {
  const { t } = useTranslation(['history', 'job']);
  const month = useFormat().month(comment.month);
  const [reporting, setReporting] = useState(false);
  return (
    <>
      <RatingNote
        caption={t(`record.by.${comment.by}`, { month })}
        rating={comment}
        action={
          <IconButton
            variant="quiet"
            icon={Flag}
            label={t('job:safety.report.comment')}
            onPress={() => setReporting(true)}
          />
        }
      />
      {reporting && (
        <ReportDialog
          subject={{ kind: 'comment', userId, ...comment }}
          onClose={() => setReporting(false)}
        />
      )}
    </>
  );
}
