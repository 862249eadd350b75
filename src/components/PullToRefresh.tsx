import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../libs/hooks/useColors';

/** A `RefreshControl` in the app's colours. Android passes the scroll view in as `children`. */
export default function PullToRefresh(
  props: RefreshControlProps,
): ReactElement {
  const colors = useColors();
  return (
    <RefreshControl
      tintColor={colors.mutedText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
