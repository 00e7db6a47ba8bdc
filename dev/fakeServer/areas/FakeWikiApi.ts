import type { CurrentUser, Schema } from '@/api/types';
import type { WikiPage, WikiPageText, WikiRevision } from '@/services/wiki.service';
import { generateId } from '@/utils/generateId';

import { FakeHttpError, type FakeRequest, paginateRows, requireRow } from '../fakeRequest';
import type { FakeServer } from '../FakeServer';
import { isStaff, requirePermission } from '../roleChecks';

type StoredPage = Omit<WikiPage, 'canEdit' | 'canReadRevisions'>;
type PageRequest<Body = unknown> = FakeRequest<Body, 'id'>;
type RevisionRequest = FakeRequest<unknown, 'id' | 'number'>;

/** Knows only `#` headings with distinct texts. */
function findHeadings(body: string): Schema<'WikiHeading'>[] {
  return [...body.matchAll(/^(#+) (.+)$/gm)].map(([, marker = '', text = '']) => ({
    slug: text.toLowerCase().replaceAll(' ', '-'),
    text,
    level: marker.length,
  }));
}

function buildText({ title, body }: WikiPageText) {
  return {
    title,
    body,
    displayTitle: title,
    displayBody: body,
    translationStatus: 'none' as const,
    headings: findHeadings(body),
  };
}

export class FakeWikiApi {
  private readonly pages = new Map<string, StoredPage>();
  private readonly revisions = new Map<string, WikiRevision[]>();

  constructor(private readonly server: FakeServer) {
    const { http } = server;
    http.addRoute('GET /wiki', ({ user, query }) => {
      const searchText = query.get('q')?.toLowerCase() ?? '';
      const pages = this.listVisiblePages(user).filter(({ title }) =>
        title.toLowerCase().includes(searchText),
      );
      return paginateRows(pages, query);
    });
    http.addRoute('POST /wiki', ({ user, body }: FakeRequest<WikiPageText>) => {
      requirePermission(user.permissions.canEditWiki);
      return this.readPage(user, this.addPage(body).id);
    });
    http.addRoute('GET /wiki/:id', ({ user, params }: PageRequest) =>
      this.readPage(user, params.id),
    );
    http.addRoute(
      'PATCH /wiki/:id',
      ({ user, params, body }: PageRequest<Schema<'WikiPageUpdate'>>) => {
        const page = this.readEditablePage(user, params.id);
        if (body.revisionNumber !== page.revisionNumber) {
          throw new FakeHttpError(409, 'stale_revision');
        }
        this.savePage(page.id, { title: body.title ?? page.title, body: body.body ?? page.body });
        return this.readPage(user, page.id);
      },
    );
    http.addRoute('DELETE /wiki/:id', ({ user, params }: PageRequest) =>
      this.deletePage(this.readEditablePage(user, params.id).id),
    );
    http.addRoute('GET /wiki/:id/revisions', ({ user, params, query }: PageRequest) =>
      paginateRows(this.listRevisions(user, params.id), query),
    );
    http.addRoute('GET /wiki/:id/revisions/:number', (request: RevisionRequest) =>
      this.readRevision(request),
    );
    http.addRoute('POST /wiki/:id/revisions/:number/restore', (request: RevisionRequest) => {
      const { id } = this.readEditablePage(request.user, request.params.id);
      const { title, body, revisionNumber } = this.readRevision(request);
      this.savePage(id, { title, body }, revisionNumber);
      return this.readPage(request.user, id);
    });
  }

  addPage({
    title = 'Release handbook',
    body = '',
    ...fields
  }: Partial<StoredPage> = {}): StoredPage {
    const page: StoredPage = {
      id: generateId(),
      workspaceId: this.server.accounts.user.workspace?.id ?? '',
      ...buildText({ title, body }),
      revisionNumber: 1,
      relatedTasks: [],
      isSharedWithClient: false,
      updatedBy: this.server.accounts.owner.id,
      updatedAt: new Date().toISOString(),
      ...fields,
    };
    this.storeRevision(page, null);
    return page;
  }

  getPage(pageId: string): StoredPage {
    return requireRow(this.pages.get(pageId));
  }

  /** Saves a revision without an event, as if the socket had missed it. */
  savePage(pageId: string, text: WikiPageText, restoredNumber: number | null = null): StoredPage {
    const previousPage = this.getPage(pageId);
    const revisionNumber = previousPage.revisionNumber + 1;
    const page = { ...previousPage, ...buildText(text), revisionNumber };
    this.storeRevision(page, restoredNumber);
    return page;
  }

  deletePage(pageId: string): void {
    this.pages.delete(pageId);
    this.server.socket.emitEvent('wiki_page.removed', { id: pageId });
  }

  private storeRevision(page: StoredPage, restoredRevisionNumber: number | null): void {
    const { id, title, body, revisionNumber, updatedBy: authorId, updatedAt: createdAt } = page;
    const revision = { title, body, revisionNumber, authorId, createdAt, restoredRevisionNumber };
    this.pages.set(id, page);
    this.revisions.set(id, [revision, ...(this.revisions.get(id) ?? [])]);
  }

  private listVisiblePages(user: CurrentUser): WikiPage[] {
    return [...this.pages.values()]
      .filter((page) => isStaff(user.role) || page.isSharedWithClient)
      .map((page) => ({
        ...page,
        isSharedWithClient: page.isSharedWithClient && isStaff(user.role),
        canEdit: user.permissions.canEditWiki,
        canReadRevisions: isStaff(user.role),
      }));
  }

  private readPage(user: CurrentUser, pageId: string): WikiPage {
    return requireRow(this.listVisiblePages(user).find(({ id }) => id === pageId));
  }

  private readEditablePage(user: CurrentUser, pageId: string): WikiPage {
    const page = this.readPage(user, pageId);
    requirePermission(page.canEdit);
    return page;
  }

  private listRevisions(user: CurrentUser, pageId: string): WikiRevision[] {
    requirePermission(this.readPage(user, pageId).canReadRevisions);
    return this.revisions.get(pageId) ?? [];
  }

  private readRevision({ user, params }: RevisionRequest): WikiRevision {
    const revisions = this.listRevisions(user, params.id);
    return requireRow(revisions.find((row) => row.revisionNumber === Number(params.number)));
  }
}
