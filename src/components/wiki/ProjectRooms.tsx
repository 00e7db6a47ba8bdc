import type { ReactNode } from 'react';

import { useRoom } from '@/hooks/common/useRoom';
import type { RelatedTask } from '@/services/wiki.service';

interface ProjectRoomProps {
  projectId: string;
  onJoined: () => void;
}

function ProjectRoom({ projectId, onJoined }: ProjectRoomProps): ReactNode {
  useRoom('project', projectId, onJoined);
  return null;
}

interface ProjectRoomsProps {
  tasks: RelatedTask[];
  onJoined: () => void;
}

/** Joins the room of each task's project, through which status changes arrive. */
export function ProjectRooms({ tasks, onJoined }: ProjectRoomsProps): ReactNode {
  const projectIds = [...new Set(tasks.map((task) => task.projectId))];
  return projectIds.map((projectId) => (
    <ProjectRoom key={projectId} onJoined={onJoined} projectId={projectId} />
  ));
}
