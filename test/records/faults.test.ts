import * as fc from 'fast-check';

import { createStorage, type AppStorage } from '@/device/storage';
import { DISPERSANT_KIND } from '@/dispersant/kind';
import { getStoreDefinition, upsertRecords } from '@/records/kind';
import { removeById } from '@/records/recordId';

import { createArchiveText, importText } from '../support/importText';
import { createDispersantInput, createRecord } from '../support/inputs';
import { MemoryFileStore, type Fault } from '../support/memoryFileStore';

type Operation = { type: 'save' | 'delete' | 'import' | 'deleteAll'; id: string };

/** The name of each record, by id. */
type Model = Record<string, string>;

const INPUT = createDispersantInput();
const getStore = (storage: AppStorage) => storage.getStore(getStoreDefinition(DISPERSANT_KIND));

async function launchApp(files: MemoryFileStore) {
  files.fault = null;
  const storage = createStorage(files);
  await getStore(storage).load();
  return storage;
}

function readModel(storage: AppStorage): Model {
  return Object.fromEntries(getStore(storage).state.value.map(({ id, name }) => [id, name]));
}

/** Runs `operation` on the store and on `model`. `name` is unique to this step. */
async function runOperation(
  storage: AppStorage,
  model: Model,
  { type, id }: Operation,
  name: string,
) {
  const store = getStore(storage);
  const fields = { ...INPUT, name, result: undefined };
  switch (type) {
    case 'save':
      return {
        expected: { ...model, [id]: name },
        isConfirmed: await store.update((records) =>
          upsertRecords(records, [createRecord(id, fields)]),
        ),
      };
    case 'delete':
      return {
        expected: Object.fromEntries(Object.entries(model).filter(([key]) => key !== id)),
        isConfirmed: await store.update((records) => removeById(records, id)),
      };
    case 'import':
      return {
        expected: { ...model, [name]: name },
        isConfirmed: await importText(
          storage,
          createArchiveText({ dispersant: [createRecord(name, fields)] }),
        ),
      };
    case 'deleteAll':
      return {
        expected: {},
        isConfirmed: await storage.deleteAll().then(
          () => true,
          () => false,
        ),
      };
  }
}

const operation = fc.record<Operation>({
  type: fc.constantFrom('save', 'save', 'import', 'delete', 'deleteAll'),
  id: fc.constantFrom('a', 'b', 'c'),
});

function createStepsArbitrary(...faultTypes: Fault['type'][]) {
  const fault = fc.record<Fault>({
    type: fc.constantFrom(...faultTypes),
    afterStepCount: fc.nat(10),
  });
  return fc.array(fc.record({ operation, fault: fc.option(fault) }), {
    minLength: 1,
    maxLength: 12,
  });
}

it('holds the confirmed content after a crash or a full disk, else the old or the new', async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary('crash', 'diskFull'), async (steps) => {
      const files = new MemoryFileStore();
      for (const [index, step] of steps.entries()) {
        const storage = await launchApp(files);
        const before = readModel(storage);
        files.fault = step.fault && { ...step.fault };

        const { expected, isConfirmed } = await runOperation(
          storage,
          before,
          step.operation,
          `step${index}`,
        );

        expect(isConfirmed ? [expected] : [before, expected]).toContainEqual(
          readModel(await launchApp(files)),
        );
      }
    }),
  );
});

it('stores everything that a full disk held back, once there is room', async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary('diskFull'), async (steps) => {
      const files = new MemoryFileStore();
      const storage = await launchApp(files);
      let model: Model = {};
      for (const [index, step] of steps.entries()) {
        files.fault = step.fault && { ...step.fault };
        model = (await runOperation(storage, model, step.operation, `step${index}`)).expected;
      }
      files.fault = null;

      await getStore(storage).flush();

      expect(readModel(await launchApp(files))).toEqual(model);
    }),
  );
});

it('reports a file that was cut short, even if its recovery is interrupted', async () => {
  await fc.assert(
    fc.asyncProperty(
      createStepsArbitrary('crash', 'diskFull'),
      fc.nat(),
      async (steps, cutSeed) => {
        const files = new MemoryFileStore();
        for (const [index, step] of steps.entries()) {
          await runOperation(await launchApp(files), {}, step.operation, `step${index}`);
          const text = files.disk.get('dispersant.json');
          if (text === undefined) continue;
          files.disk.set('dispersant.json', text.slice(0, cutSeed % text.length));
          files.fault = step.fault && { ...step.fault };
          await getStore(createStorage(files)).load();

          const store = getStore(await launchApp(files));

          expect(store.state.isDamaged).toBe(true);
          await store.dismissDamage();
        }
      },
    ),
  );
});

it('leaves no file after delete-all, whatever was still being written', async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary('diskFull'), async (steps) => {
      const files = new MemoryFileStore();
      const storage = await launchApp(files);
      for (const [index, step] of steps.entries()) {
        files.fault = step.fault && { ...step.fault };
        await runOperation(storage, {}, step.operation, `step${index}`);
      }
      const pendingSave = runOperation(storage, {}, { type: 'save', id: 'a' }, 'pending');

      await Promise.all([pendingSave, storage.deleteAll(), getStore(storage).flush()]);

      expect([...files.disk.keys(), ...Object.keys(readModel(storage))]).toEqual([]);
    }),
  );
});
