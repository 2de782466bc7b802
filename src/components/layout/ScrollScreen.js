// A stacked screen with scrolling content, for details and menus.

import Hero from './Hero';
import ScrollContent from './ScrollContent';
import StackScreen from './StackScreen';

/** Takes the props of StackScreen. With `hero`, the top of the screen is the brand gradient. */
export default function ScrollScreen({
  hero,
  isGradient = Boolean(hero),
  children,
  ...screenProps
}) {
  return (
    <StackScreen isGradient={isGradient} {...screenProps}>
      <ScrollContent hero={isGradient && <Hero>{hero}</Hero>}>{children}</ScrollContent>
    </StackScreen>
  );
}
