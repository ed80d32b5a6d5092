import type { Rating, Role } from '@junk-market/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/ui/layout';
import { Slip } from '@/ui/slip';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';

interface RatingNoteProps {
  /** Who gave it. */
  caption: string;
  rating: Pick<Rating, 'stars' | 'comment'>;
}

export function RatingNote({ caption, rating: { stars, comment } }: RatingNoteProps): ReactNode {
  return (
    <Slip gap="sm" accessibilityLabel={caption}>
      <Row justify="between">
        <Text variant="caption" tone="faded">
          {caption}
        </Text>
        <Stars value={stars} />
      </Row>
      {comment ? <Text>{comment}</Text> : null}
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
