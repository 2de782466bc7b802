// A tab that switches between several lists with a segmented control.

import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TabScreen from '../../components/layout/TabScreen';
import SegmentedControl from '../../components/SegmentedControl';

/** `panes` maps each section's name to its component. The route's `section` parameter selects one. */
export default function SectionedTab({ title, actions, panes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sections = Object.keys(panes);
  const section = useRoute().params?.section ?? sections[0];
  const Pane = panes[section];
  const options = sections.map((value) => ({ value, label: t(`sections.${value}`) }));
  return (
    <TabScreen
      title={title}
      actions={actions}
      toolbar={
        <SegmentedControl
          label={title}
          options={options}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      <Pane />
    </TabScreen>
  );
}
