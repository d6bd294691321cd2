import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type { AppThunk } from './appStore';

const lastTaskByStorage = new WeakMap<KeyValueStorage, Promise<unknown>>();

/**
 * Runs `task` after every earlier task has settled, so that no two read-modify-write cycles interleave.
 * A task that awaits another queued task would deadlock.
 */
export function enqueueStorageTask<Result>(task: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
    return (dispatch, _getState, { storage }) => {
        const lastTask = lastTaskByStorage.get(storage) ?? Promise.resolve();
        const result = lastTask.then(() => dispatch(task));
        lastTaskByStorage.set(
            storage,
            result.catch(() => {}),
        );
        return result;
    };
}
