// An unfilled SVG line with round ends and corners.

import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface LinePathProps {
  path: string;
  color: string;
  width: number;
}

export default function LinePath({
  path,
  color,
  width,
}: LinePathProps): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
