// The frame of every page. It also replaces StackScreen and TabScreen around the shared screens.

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Footer from '../../src/components/layout/Footer';
import { ShellContext, useShell } from '../../src/components/layout/ShellContext';
import { SPACING } from '../../src/constants/theme';
import { useRouteTitle } from '../navigation/documentTitle';
import { ActionSlotContext } from './MainAction';
import PageHeader from './PageHeader';
import { useBreakpoints } from './useBreakpoints';

const MAX_WIDE_WIDTH = 1360;
const MAX_COLUMN_WIDTH = 820;

/**
 * Takes the props of StackScreen and TabScreen. Content is one centred column, unless the page
 * `isWide` or has a hero (`isGradient`), which is laid out beside its list.
 */
export default function Page({
  title,
  subtitle,
  actions = [],
  toolbar,
  footer,
  isGradient,
  isWide = isGradient,
  children,
}) {
  const outerShell = useShell();
  const { pageWidth, hasColumns } = useBreakpoints();
  const [slotElement, setSlotElement] = useState(null);
  const availableWidth = hasColumns ? pageWidth - 2 * SPACING.sm : pageWidth;
  const width = Math.min(availableWidth, isWide ? MAX_WIDE_WIDTH : MAX_COLUMN_WIDTH);
  const gutter = Math.floor((pageWidth - width) / 2);
  const shell = useMemo(() => ({ ...outerShell, gutter }), [outerShell, gutter]);
  const gutterStyle = { marginHorizontal: gutter };
  useRouteTitle(title);

  return (
    <ShellContext value={shell}>
      <View style={[styles.header, hasColumns && styles.tallHeader, gutterStyle]}>
        <PageHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          width={width}
          slotRef={setSlotElement}
        />
        {shell.banner}
        {toolbar}
      </View>
      <View style={[styles.body, gutterStyle]}>
        <ActionSlotContext value={slotElement}>{children}</ActionSlotContext>
      </View>
      {footer && (
        <Footer>
          <View style={[styles.footer, hasColumns && styles.alignedFooter, gutterStyle]}>
            {footer}
          </View>
        </Footer>
      )}
    </ShellContext>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  tallHeader: { paddingTop: SPACING.screen, paddingBottom: SPACING.lg },
  body: { flex: 1 },
  footer: { gap: SPACING.sm },
  alignedFooter: { alignSelf: 'flex-end', width: 560 },
});
