/* Styles of SiteLayout. */

.layout {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.layout main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
