import type { Schema } from '@/api/types';
import type {
  ChecklistItem,
  Task,
  TaskCreate,
  TaskStatus,
  TaskUpdate,
} from '@/services/tasks.service';
import { generateId } from '@/utils/generateId';

import { type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import {
  canCloseTask,
  canDeleteTask,
  canEditTask,
  canSeeTask,
  isStaff,
  requirePermission,
} from '../roleChecks';

const TRANSITIONS: Record<TaskStatus, TaskStatus[]> = {
  todo: ['in_progress'],
  in_progress: ['todo', 'review'],
  review: ['todo', 'done'],
  done: ['todo'],
};

export class FakeTasksApi {
  /** Newest first. */
  private tasks: Task[] = [];
  private readonly deletedIds = new Set<string>();
  private lastWriteTime = Date.now();

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /tasks', ({ query }) => paginateRows(this.listTasks(query), query));
    http.addRoute('GET /tasks/totals', ({ query }) => ({ items: this.listTotals(query) }));
    http.addRoute('GET /tasks/tags', ({ query }) => ({
      items: [...new Set(this.listTasks(query).flatMap(({ tags }) => tags))],
    }));
    http.addRoute('GET /tasks/:id', ({ params }) => this.getTask(params.id));
    http.addRoute(
      'POST /tasks',
      ({ body, user }: FakeRequest<TaskCreate>) =>
        this.tasks.find(({ id }) => id === body.id) ??
        this.addTask({ ...this.toTaskFields(body), creatorId: user.id }),
    );
    http.addRoute('PATCH /tasks/:id', ({ params, body, user }: FakeRequest<TaskUpdate, 'id'>) => {
      requirePermission(body.status !== 'done' || canCloseTask(user, this.getTask(params.id)));
      return this.editTask(params.id, () => this.toTaskFields(body));
    });
    http.addRoute('DELETE /tasks/:id', ({ params }) => {
      requirePermission(this.getTask(params.id).canDelete);
      this.deleteTask(params.id);
    });
    http.addRoute('POST /tasks/:id/restore', ({ params }) => {
      this.deletedIds.delete(params.id);
      return this.updateTask(params.id, {});
    });
    http.addRoute('PUT /tasks/:id/follow', ({ params }) =>
      this.updateTask(params.id, { isFollowing: true }),
    );
    http.addRoute('DELETE /tasks/:id/follow', ({ params }) =>
      this.updateTask(params.id, { isFollowing: false }),
    );
    http.addRoute(
      'POST /tasks/:id/checklist',
      ({ params, body }: FakeRequest<ChecklistItem, 'id'>) =>
        this.editTask(params.id, ({ checklist }) => ({
          checklist: [...checklist, { ...body, isDone: false }],
        })),
    );
    http.addRoute(
      'PATCH /tasks/:id/checklist/:itemId',
      ({ params, body }: FakeRequest<Partial<ChecklistItem>, 'id' | 'itemId'>) =>
        this.editTask(params.id, ({ checklist }) => ({
          checklist: checklist.map((item) =>
            item.id === params.itemId ? { ...item, ...body } : item,
          ),
        })),
    );
    http.addRoute('DELETE /tasks/:id/checklist/:itemId', ({ params }) =>
      this.editTask(params.id, ({ checklist }) => ({
        checklist: checklist.filter(({ id }) => id !== params.itemId),
      })),
    );
  }

  /** Adds the task and its thread. The owner is the default creator. */
  addTask(fields: Partial<Task> = {}): Task {
    const {
      id = generateId(),
      projectId = generateId(),
      title = 'Fix login',
      description = '',
    } = fields;
    const thread = this.server.conversations.addConversation({
      kind: 'task',
      title,
      taskId: id,
      projectId,
    });
    const createdAt = this.getNextTimestamp();
    const task = this.applyPermissions({
      id,
      projectId,
      title,
      description,
      conversationId: thread.id,
      displayTitle: title,
      displayDescription: description,
      translationStatus: 'none',
      status: 'todo',
      priority: 'normal',
      dueDate: null,
      estimateHours: null,
      tags: [],
      creatorId: this.server.accounts.owner.id,
      assigneeIds: [],
      closedBy: null,
      checklist: [],
      attachmentIds: fields.attachments?.map((attachment) => attachment.id) ?? [],
      attachments: [],
      wikiLinks: [],
      sourceMessage: null,
      commentCount: 0,
      isFollowing: false,
      isArchived: false,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    });
    this.tasks.unshift(task);
    return task;
  }

  /** Emits no event, so that a test decides whether and when the app learns of the change. */
  updateTask(taskId: string, fields: Partial<Task>): Task {
    const task = this.applyPermissions({
      ...this.getTask(taskId),
      ...(fields.title !== undefined && { displayTitle: fields.title }),
      ...(fields.description !== undefined && { displayDescription: fields.description }),
      ...fields,
      updatedAt: this.getNextTimestamp(),
    });
    this.tasks = this.tasks.map((row) => (row.id === taskId ? task : row));
    return task;
  }

  deleteTask(taskId: string): void {
    this.deletedIds.add(taskId);
  }

  getTask(taskId: string): Task {
    return requireRow(this.listVisibleTasks().find(({ id }) => id === taskId));
  }

  private getNextTimestamp(): string {
    this.lastWriteTime += 1;
    return new Date(this.lastWriteTime).toISOString();
  }

  private editTask(taskId: string, getFields: (task: Task) => Partial<Task>): Task {
    const task = this.getTask(taskId);
    requirePermission(task.canEdit);
    return this.updateTask(taskId, getFields(task));
  }

  private toTaskFields({ wikiLinks, ...fields }: TaskUpdate): Partial<Task> {
    const { attachmentIds } = fields;
    return {
      ...fields,
      ...(attachmentIds && { attachments: this.server.attachments.getAttachments(attachmentIds) }),
      ...(wikiLinks && {
        wikiLinks: wikiLinks.map(({ pageId, headingSlug = null }) => ({
          pageId,
          headingSlug,
          pageTitle: 'Wiki page',
          headingText: headingSlug,
        })),
      }),
    };
  }

  private applyPermissions(
    task: Omit<Task, 'allowedStatuses' | 'canEdit' | 'canAssign' | 'canDelete'>,
  ): Task {
    const { user } = this.server.accounts;
    const canEdit = !task.isArchived && canEditTask(user, task);
    return {
      ...task,
      canEdit,
      canAssign: canEdit && isStaff(user.role),
      canDelete: !task.isArchived && canDeleteTask(user),
      allowedStatuses: TRANSITIONS[task.status].filter(
        (status) => canEdit && (status !== 'done' || canCloseTask(user, task)),
      ),
    };
  }

  private listVisibleTasks(): Task[] {
    const { user } = this.server.accounts;
    return this.tasks.filter((task) => !this.deletedIds.has(task.id) && canSeeTask(user, task));
  }

  private listTasks(query: URLSearchParams): Task[] {
    const tasks = this.listVisibleTasks().filter((task) =>
      [...query].every(([name, value]) => matchesParameter(task, name, value)),
    );
    const getDueKey = ({ dueDate }: Task) => dueDate ?? '9999';
    return query.get('sort') === 'dueDate'
      ? tasks.sort((first, second) => getDueKey(first).localeCompare(getDueKey(second)))
      : tasks;
  }

  private listTotals(query: URLSearchParams): Schema<'StatusTotal'>[] {
    return (Object.keys(TRANSITIONS) as TaskStatus[]).map((status) => {
      const tasks = this.listTasks(query).filter((task) => task.status === status);
      const estimateHours = tasks.reduce((sum, task) => sum + (task.estimateHours ?? 0), 0);
      return { status, taskCount: tasks.length, estimateHours };
    });
  }
}

function matchesParameter(task: Task, name: string, value: string): boolean {
  const matches: Record<string, boolean> = {
    projectId: task.projectId === value,
    status: task.status === value,
    assigneeId: task.assigneeIds.includes(value),
    tag: task.tags.includes(value),
    priority: task.priority === value,
    dueFrom: task.dueDate !== null && task.dueDate >= value,
    dueTo: task.dueDate !== null && task.dueDate <= value,
    isUnassigned: task.assigneeIds.length === 0,
    isUndated: task.dueDate === null,
    isOpen: task.status !== 'done' && !task.isArchived,
    canClose: task.allowedStatuses.includes('done'),
    q: task.title.toLowerCase().includes(value.toLowerCase()),
  };
  return matches[name] ?? true;
}
