/**
 * By default a covered screen gets `display: none`, which resets the scroll position of its lists.
 * A transparent presentation keeps it laid out.
 */
export const stackScreenOptions = ({
  navigation,
}: {
  navigation: { isFocused: () => boolean };
}) => ({
  headerShown: false,
  presentation: 'transparentModal',
  contentStyle: { visibility: navigation.isFocused() ? 'visible' : 'hidden' },
});
