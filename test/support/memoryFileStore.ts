import type { FileStore } from '@/device/services';

/** `crash` fails every later step; `diskFull` fails every later write. */
export type Fault = { type: 'crash' | 'diskFull'; afterStepCount: number };

/** A FileStore in memory that, like expo-file-system, writes and moves in several steps. */
export class MemoryFileStore implements FileStore {
  fault: Fault | null = null;
  unreadableNames = new Set<string>();

  constructor(readonly disk = new Map<string, string>()) {}

  private runStep(isWrite = false) {
    if (!this.fault) return;
    if (this.fault.afterStepCount > 0) this.fault.afterStepCount -= 1;
    else if (this.fault.type === 'crash' || isWrite) throw new Error(`Injected ${this.fault.type}`);
  }

  async listNames() {
    this.runStep();
    return [...this.disk.keys()];
  }

  async readText(name: string) {
    this.runStep();
    if (this.unreadableNames.has(name)) throw new Error(`Injected read error on ${name}`);
    return this.disk.get(name) ?? null;
  }

  async writeText(name: string, text: string) {
    this.runStep();
    this.disk.set(name, text.slice(0, text.length / 2));
    this.runStep(true);
    this.disk.set(name, text);
  }

  async moveFile(sourceName: string, targetName: string) {
    this.runStep();
    const text = this.disk.get(sourceName);
    if (text === undefined) throw new Error(`${sourceName} does not exist`);
    this.disk.delete(targetName);
    this.runStep();
    this.disk.delete(sourceName);
    this.disk.set(targetName, text);
  }

  async deleteFile(name: string) {
    this.runStep();
    if (!this.disk.delete(name)) throw new Error(`${name} does not exist`);
  }
}
