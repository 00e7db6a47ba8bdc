import attachments from './attachments.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import inbox from './inbox.json';
import notifications from './notifications.json';
import projects from './projects.json';
import search from './search.json';
import settings from './settings.json';
import tasks from './tasks.json';
import team from './team.json';
import translation from './translation.json';
import ui from './ui.json';
import wiki from './wiki.json';

export const en = {
  attachments,
  auth,
  chat,
  common,
  inbox,
  notifications,
  projects,
  search,
  settings,
  tasks,
  team,
  translation,
  ui,
  wiki,
};
