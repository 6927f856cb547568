import {fireEventAsync, screen} from '@testing-library/react-native';
import type {TestDependencies} from './createTestDependencies';

type Name = string | RegExp;

async function pressControl(role: string, name: Name) {
  await fireEventAsync.press(
    await screen.findByRole(role, {name, disabled: false}),
  );
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function pressLink(name: Name) {
  return pressControl('link', name);
}

export function selectTab(name: Name) {
  return pressControl('tab', name);
}

export function toggleSwitch(name: Name) {
  return pressControl('switch', name);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export function performAccessibilityAction(
  element: ReturnType<typeof screen.getByRole>,
  actionName: string,
) {
  return fireEventAsync(element, 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

async function waitForTabs() {
  await screen.findByRole('tab', {name: 'Settings'});
}

/** From Welcome or from any tab. */
export async function openAddPlaylist() {
  if (screen.queryByLabelText('Add from URL')) {
    await pressButton('Add from URL');
  } else {
    await selectTab('Settings');
    await pressButton('Add Playlist');
  }
}

/** Submits the form and does not wait for the result. */
export async function submitPlaylistUrl(url: string, name = 'Library') {
  await openAddPlaylist();
  await enterText('Playlist URL', url);
  await enterText('Name', name);
  await pressButton('Add');
}

/** Submits the form and does not wait for the result. */
async function submitPlaylistFile(
  {files}: TestDependencies,
  content: string | Uint8Array,
  name = 'Library',
) {
  files.selectFile(`${name}.m3u`, content);
  await openAddPlaylist();
  await selectTab('File');
  await pressButton('Choose file');
  await screen.findByText(`${name}.m3u`);
  await pressButton('Add');
}

export async function importPlaylistUrl(url: string, name?: string) {
  await submitPlaylistUrl(url, name);
  await waitForTabs();
}

export async function importPlaylistFile(
  dependencies: TestDependencies,
  content: string | Uint8Array,
  name?: string,
) {
  await submitPlaylistFile(dependencies, content, name);
  await waitForTabs();
}

/** From any tab. */
export async function openPlaylistDetail(name = 'Library') {
  await selectTab('Settings');
  await pressButton(name);
}
