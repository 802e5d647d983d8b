import { type ReactElement, useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

const PALETTES = {
  light: { land: '#E6EAE3', park: '#CFE4C8', street: '#FFFFFF' },
  dark: { land: '#242833', park: '#20362E', street: '#3A4050' },
};

/** The drawing repeats in square tiles. All lengths in a tile are in meters. */
const TILE_SIZE = 800;
const ROTATION_DEGREES = -12;
const AVENUES = 'M200 0V800M0 690H800';
const STREETS = 'M60 0V800M370 0V800M540 0V800M700 0V800M0 40H800M0 180H800M0 350H800M0 530H800';
const ALLEYS = 'M200 110H540M620 40V350M60 610H370M130 180V530M450 350V690';
const PARKS = 'M540 690H700V800H540ZM540 0H700V40H540ZM200 180H370V350H200Z';

interface FakeStreetGridProps {
  /** The pixel position of a fixed point on the ground, so that the streets move with the camera. */
  origin: { x: number; y: number };
  metersPerPixel: number;
  width: number;
  height: number;
}

/** Fills an SVG area centered on (0, 0) with an invented street plan. */
export function FakeStreetGrid({
  origin,
  metersPerPixel,
  width,
  height,
}: FakeStreetGridProps): ReactElement {
  const patternId = useId();
  const palette = PALETTES[useTheme().isDark ? 'dark' : 'light'];
  const transforms = [
    `translate(${origin.x} ${origin.y})`,
    `rotate(${ROTATION_DEGREES})`,
    `scale(${1 / metersPerPixel})`,
  ];
  const bounds = { x: -width / 2, y: -height / 2, width, height };
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
          width={TILE_SIZE}
          height={TILE_SIZE}
          patternUnits="userSpaceOnUse"
          patternTransform={transforms.join(' ')}
        >
          <Path d={PARKS} fill={palette.park} />
          <Path d={ALLEYS} stroke={palette.street} strokeWidth={6} />
          <Path d={STREETS} stroke={palette.street} strokeWidth={14} />
          <Path d={AVENUES} stroke={palette.street} strokeWidth={26} />
        </Pattern>
      </Defs>
      <Rect {...bounds} fill={palette.land} />
      <Rect {...bounds} fill={`url(#${patternId})`} />
    </>
  );
}
