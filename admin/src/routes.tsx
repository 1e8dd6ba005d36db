import { createBrowserRouter } from 'react-router';
import { EditorGate } from './components/signIn/EditorGate';
import { ArticlesPage } from './pages/ArticlesPage';
import { DeskPage } from './pages/DeskPage';
import { CrashPage, NotFoundPage } from './pages/ErrorPages';
import { OverviewPage } from './pages/OverviewPage';
import { PushesPage } from './pages/PushesPage';
import { SourcesPage } from './pages/SourcesPage';
import { TopicPage } from './pages/TopicPage';
import { TopicsPage } from './pages/TopicsPage';

const pages = [
  { path: '/', Component: DeskPage },
  { path: '/articles', Component: ArticlesPage },
  { path: '/topics', Component: TopicsPage },
  { path: '/topics/:id', Component: TopicPage },
  { path: '/sources', Component: SourcesPage },
  { path: '/pushes', Component: PushesPage },
  { path: '/overview', Component: OverviewPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      Component: EditorGate,
      ErrorBoundary: CrashPage,
      children: [{ ErrorBoundary: CrashPage, children: pages }],
    },
  ],
  { basename: import.meta.env.BASE_URL.replace(/\/$/, '') },
);
