import { createContext, memo, use, type ReactNode } from 'react';
import { Text, type TextProps } from './Text';

const ContentContext = createContext<ReactNode>(null);

function Content(): ReactNode {
  return use(ContentContext);
}

const Frame = memo(function Frame(props: TextProps): ReactNode {
  return (
    <Text {...props}>
      <Content />
    </Text>
  );
});

/**
 * Text that changes with each key press. `children` bypass the text element through a context, so
 * that element and any texts nested in it re-render only when another prop changes.
 */
export function LiveText({ children, ...props }: TextProps): ReactNode {
  return (
    <ContentContext value={children}>
      <Frame {...props} />
    </ContentContext>
  );
}
