import type {
  Project,
  ProjectChanges,
  ProjectCreate,
  ProjectTaskCounts,
} from '@/services/projects.service';
import { generateId } from '@/utils/generateId';

import { type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { canSeeProject, isStaff, requirePermission } from '../roleChecks';

type StoredProject = Omit<
  Project,
  'canEdit' | 'canArchive' | 'canManageMembers' | 'canCreateTasks'
>;

export class FakeProjectsApi {
  projects: StoredProject[] = [];
  taskCounts: ProjectTaskCounts[] = [];

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /projects', ({ query }) => paginateRows(this.listProjects(), query));
    http.addRoute('GET /project-task-counts', ({ query }) => paginateRows(this.taskCounts, query));
    http.addRoute('GET /projects/:id', ({ params }) => this.getProject(params.id));
    http.addRoute('POST /projects', ({ body, user }: FakeRequest<ProjectCreate>) => {
      requirePermission(user.permissions.canManageProjects);
      return this.addProject({ ...body, memberIds: [user.id] });
    });
    http.addRoute('PATCH /projects/:id', ({ params, body }: FakeRequest<ProjectChanges, 'id'>) => {
      requirePermission(this.getProject(params.id).canArchive);
      return this.updateProject(params.id, body);
    });
    http.addRoute('PUT /projects/:id/members/:userId', ({ params }) => {
      const { memberIds, canManageMembers } = this.getProject(params.id);
      requirePermission(canManageMembers);
      return this.updateProject(params.id, { memberIds: [...memberIds, params.userId] });
    });
    http.addRoute('DELETE /projects/:id/members/:userId', ({ params }) => {
      const { memberIds, canManageMembers } = this.getProject(params.id);
      requirePermission(canManageMembers);
      return this.updateProject(params.id, {
        memberIds: memberIds.filter((id) => id !== params.userId),
      });
    });
  }

  /** By default every member of the workspace is in the project. */
  addProject(fields: Partial<StoredProject> = {}): Project {
    const project = {
      id: generateId(),
      name: 'Website relaunch',
      language: 'en',
      archived: false,
      createdAt: new Date().toISOString(),
      conversationId: generateId(),
      memberIds: this.server.accounts.listMembers().map(({ id }) => id),
      ...fields,
    };
    this.projects.push(project);
    return this.buildProject(project);
  }

  /** Changes a project and emits `project.updated`. */
  updateProject(projectId: string, changes: Partial<StoredProject>): Project {
    const storedProject = requireRow(this.projects.find(({ id }) => id === projectId));
    const project = this.buildProject(Object.assign(storedProject, changes));
    this.server.socket.emitEvent('project.updated', project);
    return project;
  }

  /** Takes a project away from the seeded user and emits `project.removed`. */
  removeProject(projectId: string): void {
    this.projects = this.projects.filter(({ id }) => id !== projectId);
    this.server.socket.emitEvent('project.removed', { id: projectId });
  }

  private getProject(projectId: string): Project {
    return requireRow(this.listProjects().find(({ id }) => id === projectId));
  }

  private listProjects(): Project[] {
    return this.projects
      .filter(({ memberIds }) => canSeeProject(this.server.accounts.user, memberIds))
      .map((project) => this.buildProject(project));
  }

  private buildProject(project: StoredProject): Project {
    const { role, permissions } = this.server.accounts.user;
    return {
      ...project,
      conversationId: isStaff(role) ? project.conversationId : null,
      canEdit: permissions.canManageProjects && !project.archived,
      canArchive: permissions.canManageProjects,
      canManageMembers: permissions.canManageProjectMembers && !project.archived,
      canCreateTasks: !project.archived,
    };
  }
}
