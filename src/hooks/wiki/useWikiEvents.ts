import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/common/useSocketEvent';
import type { WikiPage, WikiPageSummary } from '@/services/wiki.service';
import { flattenPages, type PagedData, patchPagedRow } from '@/utils/pages';

import { evictPage, wikiKeys } from './useWikiPages';

export function useWikiEvents(): void {
  const queryClient = useQueryClient();

  function listPagesOfTask(taskId: string): WikiPage[] {
    return queryClient
      .getQueriesData<WikiPage>({ queryKey: wikiKeys.pages })
      .flatMap(([, page]) => (page?.relatedTasks.some(({ id }) => id === taskId) ? [page] : []));
  }

  useSocketEvent('wiki_page.updated', (summary) => {
    const lists = queryClient.getQueriesData<PagedData<WikiPageSummary>>({
      queryKey: wikiKeys.lists,
    });
    for (const [queryKey, data] of lists) {
      const cachedRow = flattenPages(data).find(({ id }) => id === summary.id);
      // A new revision changes the order of a list and what a search finds.
      if (cachedRow?.revisionNumber === summary.revisionNumber) {
        queryClient.setQueryData(
          queryKey,
          patchPagedRow(data, summary.id, () => summary),
        );
      } else {
        void queryClient.invalidateQueries({ queryKey });
      }
    }
    void queryClient.invalidateQueries({ queryKey: wikiKeys.getPageKey(summary.id) });
    void queryClient.invalidateQueries({ queryKey: wikiKeys.getRevisionsKey(summary.id) });
  });

  useSocketEvent('wiki_page.removed', ({ id }) => evictPage(queryClient, id));

  useSocketEvent('task.updated', ({ id, projectId, title, displayTitle, status }) => {
    for (const page of listPagesOfTask(id)) {
      queryClient.setQueryData<WikiPage>(wikiKeys.getPageKey(page.id), {
        ...page,
        relatedTasks: page.relatedTasks.map((task) =>
          task.id === id ? { id, projectId, title, displayTitle, status } : task,
        ),
      });
    }
  });

  // With a task, a client loses its pages, and anyone loses its label in their text.
  useSocketEvent('task.removed', ({ id }) => {
    for (const page of listPagesOfTask(id)) {
      queryClient.removeQueries({ queryKey: wikiKeys.getPageKey(page.id), type: 'inactive' });
    }
    void queryClient.invalidateQueries({ queryKey: wikiKeys.all });
  });
}
