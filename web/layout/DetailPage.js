// The page of one record: its figures and details, beside its attachments and history.

import { StyleSheet } from 'react-native';
import GradientCard from '../../src/components/GradientCard';
import ScrollContent from '../../src/components/layout/ScrollContent';
import { SPACING } from '../../src/constants/theme';
import Columns from './Columns';
import Page from './Page';
import { useBreakpoints } from './useBreakpoints';

/** `footer` holds the record's main action, which heads the side column when there is one. */
export default function DetailPage({ hero, side, footer, children, ...pageProps }) {
  const { hasColumns } = useBreakpoints();
  return (
    <Page isWide footer={!hasColumns && footer} {...pageProps}>
      <ScrollContent>
        <Columns
          side={
            <>
              {hasColumns && footer}
              {side}
            </>
          }
        >
          {hero && <GradientCard style={hasColumns && styles.hero}>{hero}</GradientCard>}
          {children}
        </Columns>
      </ScrollContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { padding: SPACING.xl },
});
