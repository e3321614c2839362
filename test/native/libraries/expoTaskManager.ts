export const taskService = { tasks: new Map(), pendingEvents: new Set(), lastEventEndMs: 0 };

export const defineTask = (name, task) => taskService.tasks.set(name, task);

async function runTask(task, event) {
  taskService.pendingEvents.add(event);
  await task(event);
  taskService.pendingEvents.delete(event);
  taskService.lastEventEndMs = Date.now();
}

/** Sends a batch to every defined task. Like the system, it does not wait for a task to end. */
export async function sendToTasks(locations, error = null) {
  for (const task of taskService.tasks.values()) {
    void runTask(task, { data: locations && { locations }, error });
  }
  await jest.advanceTimersByTimeAsync(0);
}
