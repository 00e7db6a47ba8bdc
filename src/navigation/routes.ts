import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type ProjectsStackParams = {
  ProjectList: undefined;
  ProjectBoard: { projectId: string };
};

export type WikiStackParams = {
  WikiList: undefined;
  WikiPage: { pageId: string; headingSlug?: string };
};

export type TabParams = {
  Inbox: undefined;
  MyTasks: undefined;
  ProjectsTab: NavigatorScreenParams<ProjectsStackParams> | undefined;
  WikiTab: NavigatorScreenParams<WikiStackParams> | undefined;
  Profile: undefined;
};

export type RootStackParams = {
  SignIn: { serverUrl?: string; email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  CreateWorkspace: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TaskDetail: { taskId: string; tab?: 'details' | 'thread'; messageId?: string };
  TaskEditor:
    | {
        taskId?: string;
        projectId?: string;
        assigneeId?: string;
        sourceMessageId?: string;
        sourceText?: string;
      }
    | undefined;
  Conversation: { conversationId: string; messageId?: string };
  ReplyThread: { conversationId: string; parentId: string; messageId?: string };
  NewChat: undefined;
  ConversationInfo: { conversationId: string };
  WikiPage: WikiStackParams['WikiPage'];
  WikiEditor: { pageId?: string } | undefined;
  WikiHistory: { pageId: string };
  WikiRevision: { pageId: string; revisionNumber: number };
  ProjectSettings: { projectId: string };
  Members: undefined;
  InviteMember: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  NotificationSettings: undefined;
};

type RouteParams = RootStackParams & ProjectsStackParams & WikiStackParams;

/** An action that the nearest stack does not handle goes to the root stack. */
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** The props of a screen that reads its parameters. Navigate with `useAppNavigation`. */
export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}
