// The home page, which explains the game.

import type { ReactNode } from 'react';
import AppFeatures from '../components/home/AppFeatures';
import GameRules from '../components/home/GameRules';
import Hero from '../components/home/Hero';
import HistoryImport from '../components/home/HistoryImport';
import PrivacySummary from '../components/home/PrivacySummary';

export default function HomePage(): ReactNode {
  return (
    <>
      <Hero />
      <GameRules />
      <AppFeatures />
      <HistoryImport />
      <PrivacySummary />
    </>
  );
}
