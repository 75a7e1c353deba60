// Nests the providers around the router.

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RouterProvider } from 'react-router/dom';
import UploadProvider from './context/UploadProvider';
import { router } from './router';
import { queryClient } from './services/queryClient';

export default function App(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <UploadProvider>
        <RouterProvider router={router} />
      </UploadProvider>
    </QueryClientProvider>
  );
}
