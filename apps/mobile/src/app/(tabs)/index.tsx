import type { ReactNode } from 'react';
import { HomeScreen } from '@/features/home/home-screen';
import { ThisMonthCard } from '@/features/lawns/plan/this-month-card';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen>
      <ThisMonthCard />
    </HomeScreen>
  );
}
