import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { PreviewFrame } from './PreviewFrame';

const MIN_DESKTOP_WIDTH = 900;

if (window.innerWidth < MIN_DESKTOP_WIDTH) {
  document.cookie = 'offline=false; path=/';
  window.location.replace(`/app.html${window.location.hash}`);
} else {
  createRoot(document.getElementById('root')!).render(
    <QueryClientProvider client={new QueryClient()}>
      <PreviewFrame />
    </QueryClientProvider>,
  );
}
