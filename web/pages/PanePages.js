// The panes of the phone's Money and Plan tabs, each as a page.

import { useTranslation } from 'react-i18next';
import PeoplePane from '../../src/screens/people/PeoplePane';
import EventsPane from '../../src/screens/schedule/EventsPane';
import TasksPane from '../../src/screens/schedule/TasksPane';
import Page from '../layout/Page';

function createPanePage(section, Pane) {
  return function PanePage() {
    const { t } = useTranslation();
    return (
      <Page title={t(`sections.${section}`)}>
        <Pane />
      </Page>
    );
  };
}

export const PeoplePage = createPanePage('people', PeoplePane);
export const TasksPage = createPanePage('tasks', TasksPane);
export const EventsPage = createPanePage('events', EventsPane);
