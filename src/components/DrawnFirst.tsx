import { createContext, use, useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

const ContentContext = createContext<ReactNode>(null);

/** Where, among the children of `DrawnFirst`, its content goes. */
export function ContentSlot(): ReactNode {
  return use(ContentContext);
}

interface DrawnFirstProps extends PropsWithChildren {
  content: ReactNode;
  /** When this changes, the content and its surroundings are drawn together. */
  sceneKey: string;
}

/** Draws a change to the content at once, and a change to the children that surround it just afterwards. */
export function DrawnFirst({ content, sceneKey, children }: DrawnFirstProps): ReactNode {
  const [earlierKey, earlier] = [useDeferredValue(sceneKey), useDeferredValue(children)];
  return <ContentContext value={content}>{earlierKey === sceneKey ? earlier : children}</ContentContext>;
}

/** Holds its children back from the frame in which it appears. */
export function DrawnLater({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
