import type { Rating, Role } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';

interface RatingNoteProps {
  /** Who gave it. */
  caption: string;
  rating: Pick<Rating, 'stars' | 'comment' | 'withheld' | 'late'>;
  /** A small button beside the comment. */
  action?: ReactNode;
}

export function RatingNote({ caption, rating, action }: RatingNoteProps): ReactNode {
  const { t } = useTranslation('job');
  const { stars, comment, withheld, late } = rating;
  return (
    <Slip gap="sm" accessibilityLabel={caption}>
      <Row justify="between">
        <Text variant="caption" tone="faded">
          {caption}
        </Text>
        <Stars value={stars} />
      </Row>
      {comment ? (
        <Row wrap={false} align="start">
          <Stack grow>
            <Text>{comment}</Text>
          </Stack>
          {action}
        </Row>
      ) : null}
      {withheld && <Text tone="faded">{t('rating.withheld')}</Text>}
      {late && <Text tone="faded">{t('rating.late')}</Text>}
    </Slip>
  );
}

interface SaleRatingsProps {
  ratings: readonly Rating[];
  role: Role;
  /** The other party's. */
  name: string;
}

/** What the two parties gave each other, as far as it is revealed. */
export function SaleRatings({ ratings, role, name }: SaleRatingsProps): ReactNode {
  const { t } = useTranslation('job');
  return ratings.map((rating) => (
    <RatingNote
      key={rating.by}
      caption={t(rating.by === role ? 'rating.mine' : 'rating.theirs', { name })}
      rating={rating}
    />
  ));
}
