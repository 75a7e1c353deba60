/* Styles of SectionHeading. */

.heading {
  max-width: min(100%, 48rem);
}

.heading h2 {
  font-size: var(--font-section);
  line-height: 1.1;
  letter-spacing: -0.035em;
}

.heading p {
  margin-top: var(--space-m);
  font-size: var(--font-lead);
}
