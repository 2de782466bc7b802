// The five tabs.

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import MoneyScreen from '../screens/money/MoneyScreen';
import MoreScreen from '../screens/more/MoreScreen';
import PlanScreen from '../screens/schedule/PlanScreen';
import VendorsScreen from '../screens/vendors/VendorsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

/** Each tab mounts when it is first opened. */
export default function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="Vendors" component={VendorsScreen} />
      <Tab.Screen name="Plan" component={PlanScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
