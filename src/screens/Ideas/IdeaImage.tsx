import type { ReactElement } from 'react';
import { useColorScheme, type StyleProp, type ViewStyle } from 'react-native';
import ItemImage from '../../components/ItemImage';
import type { Idea } from '../../types/generated';
import { CATEGORY_TINTS } from './categoryTints';

interface IdeaImageProps {
  idea: Idea;
  style: StyleProp<ViewStyle>;
}

export default function IdeaImage({
  idea,
  style,
}: IdeaImageProps): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const backgroundColor = CATEGORY_TINTS[idea.category][scheme];
  return (
    <ItemImage
      imageKey={idea.imageKey}
      inset={22}
      placeholderSize={40}
      style={[{ backgroundColor }, style]}
    />
  );
}
