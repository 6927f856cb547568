import type {Clipboard} from '../../src/types/device';

export class FakeClipboard implements Clipboard {
  text = '';

  hasUrl = async () => /https?:\/\//i.test(this.text);

  readText = async () => this.text;
}
