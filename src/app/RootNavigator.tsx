import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import type { RootStackParams } from '@/navigation/routes';
import { CreateWorkspaceScreen } from '@/screens/auth/CreateWorkspaceScreen';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { ReplyThreadScreen } from '@/screens/chat/ReplyThreadScreen';
import { ConversationInfoScreen } from '@/screens/inbox/ConversationInfoScreen';
import { NewChatScreen } from '@/screens/inbox/NewChatScreen';
import { ProjectSettingsScreen } from '@/screens/projects/ProjectSettingsScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { TaskDetailScreen } from '@/screens/tasks/TaskDetailScreen';
import { TaskEditorScreen } from '@/screens/tasks/TaskEditorScreen';
import { InviteMemberScreen } from '@/screens/team/InviteMemberScreen';
import { MembersScreen } from '@/screens/team/MembersScreen';
import { WikiEditorScreen } from '@/screens/wiki/WikiEditorScreen';
import { WikiHistoryScreen } from '@/screens/wiki/WikiHistoryScreen';
import { WikiPageScreen } from '@/screens/wiki/WikiPageScreen';
import { WikiRevisionScreen } from '@/screens/wiki/WikiRevisionScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}

export function SignedInNavigator(): ReactNode {
  const { workspace } = useCurrentUser();
  // A workspace that was just created has no conversations, and Projects shows what to do next.
  const [isFirstRun] = useState(workspace === null);

  // With `getId`, navigating to another row opens a new screen instead of reusing the open one.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {workspace ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            initialParams={isFirstRun ? { screen: 'ProjectsTab' } : undefined}
          />
          <Stack.Screen
            name="TaskDetail"
            component={TaskDetailScreen}
            getId={({ params }) => params.taskId}
          />
          <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
          <Stack.Screen
            name="Conversation"
            component={ConversationScreen}
            getId={({ params }) => params.conversationId}
          />
          <Stack.Screen
            name="ReplyThread"
            component={ReplyThreadScreen}
            getId={({ params }) => params.parentId}
          />
          <Stack.Screen name="NewChat" component={NewChatScreen} />
          <Stack.Screen name="ConversationInfo" component={ConversationInfoScreen} />
          <Stack.Screen
            name="WikiPage"
            component={WikiPageScreen}
            getId={({ params }) => params.pageId}
          />
          <Stack.Screen name="WikiEditor" component={WikiEditorScreen} />
          <Stack.Screen name="WikiHistory" component={WikiHistoryScreen} />
          <Stack.Screen name="WikiRevision" component={WikiRevisionScreen} />
          <Stack.Screen name="ProjectSettings" component={ProjectSettingsScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        </>
      ) : (
        <Stack.Screen name="CreateWorkspace" component={CreateWorkspaceScreen} />
      )}
    </Stack.Navigator>
  );
}
