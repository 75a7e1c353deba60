// The import page before an upload: drop zone, recent imports and export guide.

import type { ReactNode } from 'react';
import ExportGuide from './ExportGuide';
import FileDropZone from './FileDropZone';
import styles from './ImportStart.module.css';
import RecentImports from './RecentImports';

export default function ImportStart(): ReactNode {
  return (
    <>
      <div className={styles.columns}>
        <FileDropZone />
        <ExportGuide />
      </div>
      <RecentImports />
    </>
  );
}
