export interface ImageSpecification {
  /** Relative to the project root. */
  outputPath: string;
  sizePx: number;
  /** CSS `background` of the tile behind the mark; transparent when omitted. */
  background?: string;
  /** CSS `border-radius` of the tile. */
  cornerRadius?: string;
  /** File name in src/assets/icon. */
  markFileName?: string;
  /** Width of the mark's view box as a fraction of `sizePx`. */
  markScale?: number;
}

type ImageStyle = Omit<ImageSpecification, 'outputPath' | 'sizePx'>;

const NAVY_BACKGROUND = 'linear-gradient(#2B2B4D, #1A1A2E 70%)';
const COLOR_MARK = 'mark.svg';
const MONOCHROME_MARK = 'mark-monochrome.svg';

const SQUARE_TILE = {
  background: NAVY_BACKGROUND,
  markFileName: COLOR_MARK,
  markScale: 1.08,
};
const ROUNDED_TILE = { ...SQUARE_TILE, cornerRadius: '22.5%' };
const CIRCULAR_TILE = { ...SQUARE_TILE, cornerRadius: '50%', markScale: 1 };

/** A launcher shows the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_MARK_SCALE = 72 / 108;
const LAUNCH_ICON_SIZE = 112;

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ASSET_CATALOG = 'ios/Pagelight/Images.xcassets';

function specifyAndroidImages(
  resourceType: 'mipmap' | 'drawable',
  name: string,
  sizeDp: number,
  style: ImageStyle,
): ImageSpecification[] {
  return Object.entries(ANDROID_DENSITIES).map(([density, scale]) => ({
    outputPath: `android/app/src/main/res/${resourceType}-${density}/${name}.png`,
    sizePx: sizeDp * scale,
    ...style,
  }));
}

function specifyIosImage(
  catalogPath: string,
  sizePx: number,
  style: ImageStyle,
): ImageSpecification {
  return {
    outputPath: `${IOS_ASSET_CATALOG}/${catalogPath}`,
    sizePx,
    ...style,
  };
}

export const IMAGE_SPECIFICATIONS: ImageSpecification[] = [
  ...specifyAndroidImages('mipmap', 'ic_launcher', 48, ROUNDED_TILE),
  ...specifyAndroidImages('mipmap', 'ic_launcher_round', 48, CIRCULAR_TILE),
  ...specifyAndroidImages('mipmap', 'ic_launcher_foreground', 108, {
    markFileName: COLOR_MARK,
    markScale: ADAPTIVE_MARK_SCALE,
  }),
  ...specifyAndroidImages('mipmap', 'ic_launcher_monochrome', 108, {
    markFileName: MONOCHROME_MARK,
    markScale: ADAPTIVE_MARK_SCALE,
  }),
  ...specifyAndroidImages('drawable', 'ic_notification', 24, {
    markFileName: MONOCHROME_MARK,
    markScale: 1.3,
  }),
  ...specifyAndroidImages(
    'drawable',
    'launch_icon',
    LAUNCH_ICON_SIZE,
    CIRCULAR_TILE,
  ),

  specifyIosImage('AppIcon.appiconset/light.png', 1024, SQUARE_TILE),
  specifyIosImage('AppIcon.appiconset/dark.png', 1024, {
    ...SQUARE_TILE,
    background: 'linear-gradient(#1A1A2E, #09090F)',
  }),
  specifyIosImage('AppIcon.appiconset/tinted.png', 1024, {
    ...SQUARE_TILE,
    background: '#000000',
    markFileName: MONOCHROME_MARK,
  }),
  ...[2, 3].map(scale =>
    specifyIosImage(
      `LaunchIcon.imageset/icon@${scale}x.png`,
      LAUNCH_ICON_SIZE * scale,
      ROUNDED_TILE,
    ),
  ),
  // The launch screen stretches these to the size of the window.
  specifyIosImage('LaunchBackground.imageset/light.png', 256, {
    background: 'linear-gradient(#FFF176, #FFF9C4 30%, #FFFFFF)',
  }),
  specifyIosImage('LaunchBackground.imageset/dark.png', 256, {
    background: '#121212',
  }),
];
