import { BALLOT_MARK_PATH } from '@voter/palette';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors, type ColorName } from './theme';

const circle = 'M12 2.5a9.5 9.5 0 1 0 0 19a9.5 9.5 0 1 0 0-19';
const sheet = 'M5 2.5h9l5 5v14H5zM14 2.5v5h5';

/** Outlines on a 24 × 24 grid. */
const iconPaths = {
  back: 'M15 5l-7 7l7 7',
  ballot: BALLOT_MARK_PATH,
  bell: 'M4 17.5h16l-2-3V9a6 6 0 0 0-12 0v5.5zM10 21h4',
  camera: 'M2.5 7H7l2-3h6l2 3h4.5v13h-19zM12 9.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 1 0 0-7',
  cancelled: `${circle}M5.5 5.5l13 13`,
  check: 'M4.5 12.5l5 5l10-11',
  clock: `${circle}M12 7v5.5l3.5 2`,
  close: 'M5.5 5.5l13 13M18.5 5.5l-13 13',
  copy: 'M8.5 8.5H21V21H8.5zM15.5 5V3H3v12.5h2',
  danger: 'M8 2.5h8l5.5 5.5v8L16 21.5H8L2.5 16V8zM12 7.5v5.5M12 16.5v.1',
  download: 'M12 3v12M7 10.5l5 5l5-5M4 17v4h16v-4',
  edit: 'M3.5 20.5l1-5L16.5 3.5l4 4L8.5 19.5zM14 6l4 4',
  expand: 'M6 9l6 6l6-6',
  external: 'M14 4h6v6M20 4l-9 9M18 14v6H4V6h6',
  file: `${sheet}M8.5 13h7M8.5 17h7`,
  forward: 'M9 5l7 7l-7 7',
  globe: `${circle}M2.5 12h19M12 2.5c-5.5 5-5.5 14 0 19c5.5-5 5.5-14 0-19`,
  help: `${circle}M9.2 9.5a2.8 2.8 0 1 1 4.3 2.4c-1 .6-1.5 1-1.5 1.9M12 17v.1`,
  image: 'M3 4h18v16H3zM3 17l5.5-5.5l4.5 4.5l3-3l5 5M16 8.5v.1',
  inbox: 'M3 13l3-9h12l3 9v7H3zM3 13h5l1.5 3h5l1.5-3h5',
  info: `${circle}M12 11v6M12 7.5v.1`,
  location:
    'M12 21.5c-4.5-4.5-7-8-7-12a7 7 0 0 1 14 0c0 4-2.5 7.5-7 12zM12 7a2.5 2.5 0 1 0 0 5a2.5 2.5 0 1 0 0-5',
  lock: 'M4.5 10.5h15V21h-15zM8 10.5V7a4 4 0 0 1 8 0v3.5M12 14.5V17',
  mail: 'M2.5 5h19v14h-19zM2.5 6.5l9.5 7l9.5-7',
  offline:
    'M3 3l18 18M2 9a15 15 0 0 1 3.5-2.4M11 5a15 15 0 0 1 11 4M5.5 12.8a10 10 0 0 1 4.2-2.3M16.5 11.4l2 1.4M9 16.3a5 5 0 0 1 6 0M12 20v.1',
  phone: 'M4 3h4.5l1.5 5l-2.5 2a13 13 0 0 0 6.5 6.5l2-2.5l5 1.5V20l-1 1A17.5 17.5 0 0 1 3 4z',
  plus: 'M12 4.5v15M4.5 12h15',
  rejected: `${circle}M8.5 8.5l7 7M15.5 8.5l-7 7`,
  retry: 'M20 14a8.3 8.3 0 1 1-1.5-7L21 9.5M21 4v5.5h-5.5',
  search: 'M10.5 3.5a7 7 0 1 0 0 14a7 7 0 1 0 0-14M15.5 15.5L21 21',
  settings: 'M3 6h10M19 6h2M3 12h2M11 12h10M3 18h10M19 18h2M16 3.5v5M8 9.5v5M16 15.5v5',
  signOut: 'M10 3.5H4v17h6M9.5 12H21M16.5 7.5L21 12l-4.5 4.5',
  smartphone: 'M6.5 2.5h11v19h-11zM11 18h2',
  success: `${circle}M7.5 12.5l3 3l6-6.5`,
  trash: 'M3.5 6.5h17M9 6.5V3h6v3.5M5.5 6.5l1 14.5h11l1-14.5M10 11v6M14 11v6',
  upload: 'M12 16V4M7 8.5l5-5l5 5M4 17v4h16v-4',
  warning: 'M12 3l10 17.5H2zM12 10v4M12 17.3v.1',
};
export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the adjacent text carries the meaning. */
export const Icon = memo(function Icon({ name, color = 'text', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
