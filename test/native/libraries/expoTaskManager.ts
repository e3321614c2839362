const tasks = new Map();

export const defineTask = (name, task) => tasks.set(name, task);

/** Runs every defined task, as the system does with a batch of locations. */
export const sendToTasks = (locations, error = null) =>
  Promise.all([...tasks.values()].map((task) => task({ data: locations && { locations }, error })));
