import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';
import { useUnreadTotal } from '@/hooks/inbox/useUnreadTotal';
import type { ProjectsStackParams, TabParams, WikiStackParams } from '@/navigation/routes';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { ProjectListScreen } from '@/screens/projects/ProjectListScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { MyTasksScreen } from '@/screens/tasks/MyTasksScreen';
import { ProjectBoardScreen } from '@/screens/tasks/ProjectBoardScreen';
import { WikiListScreen } from '@/screens/wiki/WikiListScreen';
import { WikiPageScreen } from '@/screens/wiki/WikiPageScreen';

const Tab = createBottomTabNavigator<TabParams>();
const ProjectsStack = createNativeStackNavigator<ProjectsStackParams>();
const WikiStack = createNativeStackNavigator<WikiStackParams>();

function ProjectsNavigator(): ReactNode {
  return (
    <ProjectsStack.Navigator screenOptions={{ headerShown: false }}>
      <ProjectsStack.Screen name="ProjectList" component={ProjectListScreen} />
      <ProjectsStack.Screen
        name="ProjectBoard"
        component={ProjectBoardScreen}
        getId={({ params }) => params.projectId}
      />
    </ProjectsStack.Navigator>
  );
}

function WikiNavigator(): ReactNode {
  return (
    <WikiStack.Navigator screenOptions={{ headerShown: false }}>
      <WikiStack.Screen name="WikiList" component={WikiListScreen} />
      <WikiStack.Screen
        name="WikiPage"
        component={WikiPageScreen}
        getId={({ params }) => params.pageId}
      />
    </WikiStack.Navigator>
  );
}

function createTabOptions(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} /> };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const unreadTotal = useUnreadTotal();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ ...createTabOptions(t('tabs.inbox'), MessageCircle), tabBarBadge: unreadTotal }}
      />
      <Tab.Screen
        name="MyTasks"
        component={MyTasksScreen}
        options={createTabOptions(t('tabs.myTasks'), CircleCheck)}
      />
      <Tab.Screen
        name="ProjectsTab"
        component={ProjectsNavigator}
        options={createTabOptions(t('tabs.projects'), FolderKanban)}
      />
      <Tab.Screen
        name="WikiTab"
        component={WikiNavigator}
        options={createTabOptions(t('tabs.wiki'), BookOpen)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('tabs.profile'), User)}
      />
    </Tab.Navigator>
  );
}
