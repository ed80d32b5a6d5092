import { themedStyles } from '@/ui/theme';
import { sizes, space } from '@/ui/tokens';

export const themedBox = themedStyles(({ colors }) => ({
  box: {
    minHeight: sizes.target + 2 * sizes.stroke,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: sizes.stroke,
    borderColor: colors.rule,
    borderRadius: sizes.corner,
    backgroundColor: colors.paper,
  },
}));
