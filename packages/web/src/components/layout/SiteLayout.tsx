// The frame of every page: header, content and footer.

import { useEffect, useRef, type ReactNode } from 'react';
import {
  NavigationType,
  Outlet,
  ScrollRestoration,
  useLocation,
  useNavigationType,
} from 'react-router';
import SiteFooter from './SiteFooter';
import SiteHeader from './SiteHeader';
import styles from './SiteLayout.module.css';

export default function SiteLayout(): ReactNode {
  const mainRef = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  const navigationType = useNavigationType();

  // Following a link moves the focus to the new content, as a page load would.
  useEffect(() => {
    const main = mainRef.current;
    if (
      navigationType !== NavigationType.Pop &&
      !main?.contains(document.activeElement)
    ) {
      main?.focus({ preventScroll: true });
    }
  }, [pathname, navigationType]);

  return (
    <div className={styles.layout}>
      <SiteHeader />
      <main ref={mainRef} tabIndex={-1}>
        <Outlet />
      </main>
      <SiteFooter />
      <ScrollRestoration />
    </div>
  );
}
