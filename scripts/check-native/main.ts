import { prepareBundledGeodata } from '../geodata/prepareBundledGeodata';
import { runCommand } from '../runCommand';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkIosInfoPlist } from './checkIosInfoPlist';
import { checkXcodeProject } from './checkXcodeProject';

// Verifies what can be verified without the Android SDK and Xcode.
runCommand(async () => {
  console.log(`Android project: ${checkAndroidProject()}`);
  console.log(`Info.plist: ${checkIosInfoPlist()}`);
  console.log(`Xcode project: ${checkXcodeProject()}`);
  console.log(`Autolinking: ${await checkAutolinking()}`);
  await prepareBundledGeodata({ allowEmpty: true });
  // Concurrent, because hermesc uses one core, and so does Metro on a machine with two.
  const [androidSummary, iosSummary] = await Promise.all([
    checkBundle('android'),
    checkBundle('ios'),
  ]);
  console.log(`Android bundle: ${androidSummary}`);
  console.log(`iOS bundle: ${iosSummary}`);
});
