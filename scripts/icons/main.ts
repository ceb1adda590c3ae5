import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { colors } from '../../src/theme';
import { runCommand } from '../runCommand';
import { PROJECT_DIRECTORY } from '../runProcess';
import { buildVectorDrawable, renderPng } from './markGraphics';

const { accent: color, screenBackground: backgroundColor } = colors;

function buildAndroidFiles(): Record<string, string> {
  return {
    // A launcher may mask everything outside the central circle of 66 dp.
    'drawable/ic_launcher_foreground.xml': buildVectorDrawable({
      canvasSize: 108,
      markWidth: 50,
      color,
    }),
    'drawable/ic_notification.xml': buildVectorDrawable({
      canvasSize: 24,
      markWidth: 24,
      color: '#FFFFFF',
    }),
    // Android 7 has no adaptive icons.
    'mipmap-anydpi/ic_launcher.xml': buildVectorDrawable({
      canvasSize: 48,
      markWidth: 32,
      color,
      backgroundColor,
    }),
    'values/colors.xml': `<resources>
    <color name="accent">${color}</color>
    <color name="screen_background">${backgroundColor}</color>
</resources>
`,
  };
}

function buildColorSet(hexColor: string): string {
  const [red, green, blue] = [1, 3, 5].map(index => `0x${hexColor.slice(index, index + 2)}`);
  const components = { alpha: '1.000', red, green, blue };
  const colorSet = {
    colors: [{ idiom: 'universal', color: { 'color-space': 'srgb', components } }],
    info: { author: 'xcode', version: 1 },
  };
  return `${JSON.stringify(colorSet, null, 2)}\n`;
}

function buildIosFiles(): Record<string, string | Buffer> {
  return {
    'AppIcon.appiconset/AppIcon.png': renderPng({
      canvasSize: 1024,
      markWidth: 740,
      color,
      backgroundColor,
    }),
    'LaunchMark.imageset/LaunchMark@2x.png': renderPng({ canvasSize: 240, markWidth: 240, color }),
    'LaunchMark.imageset/LaunchMark@3x.png': renderPng({ canvasSize: 360, markWidth: 360, color }),
    'ScreenBackground.colorset/Contents.json': buildColorSet(backgroundColor),
  };
}

async function writeFiles(
  outputDirectory: string,
  files: Record<string, string | Buffer>,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(PROJECT_DIRECTORY, outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

runCommand(async () => {
  await writeFiles('android/app/src/main/res', buildAndroidFiles());
  await writeFiles('ios/Zalaz/Images.xcassets', buildIosFiles());
});
