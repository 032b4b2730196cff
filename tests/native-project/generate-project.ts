import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales/native', 'modules', 'plugins'];

/** Runs `expo prebuild` for `platform` on a temporary copy of the project, once per test file. */
export function generateProject(platform: 'ios' | 'android') {
  const copyRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'ashwat-prebuild-'));
  const resolvePath = (relativePath: string) => path.join(copyRoot, platform, relativePath);

  function runNode(script: string, args: string[]) {
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    return execFileSync(process.execPath, [require.resolve(script), ...args], {
      cwd: copyRoot,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  beforeAll(() => {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copyRoot, 'node_modules'), 'junction');
    runNode('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform]);
  });

  afterAll(() => fs.rmSync(copyRoot, { recursive: true }));

  return {
    copyRoot,
    resolvePath,
    readFile: (relativePath: string) => fs.readFileSync(resolvePath(relativePath), 'utf8'),
    listFiles: (relativePath: string) => fs.readdirSync(resolvePath(relativePath)),
    listLinkedModules() {
      const autolinkingPlatform = platform === 'ios' ? 'apple' : 'android';
      const args = ['resolve', '--platform', autolinkingPlatform, '--json'];
      return JSON.parse(runNode('expo/bin/autolinking', args)).modules;
    },
  };
}
