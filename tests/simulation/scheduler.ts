/** From inside a promise job, Node runs a tick only once every other promise job is done. */
const promisesDone = () => new Promise((resolve) => process.nextTick(resolve));

/** Simulated time. One event runs at a time, and all that it sets off ends before the next. */
export class Scheduler {
  /** Latest first. */
  private readonly events = [];
  private whenIdle;

  constructor(private time) {}

  now = () => this.time;

  /** Returns what cancels the event. */
  after(ms, run) {
    const event = { at: this.time + Math.ceil(ms), run };
    this.events.splice(this.events.findLastIndex(({ at }) => at > event.at) + 1, 0, event);
    return () => {
      if (this.events.includes(event)) this.events.splice(this.events.indexOf(event), 1);
    };
  }

  sleep = (ms) => new Promise((resolve) => this.after(ms, resolve));

  /** Resolves once nothing is under way. What a crashed server was doing never ends. */
  idle() {
    return new Promise((resolve) => {
      this.whenIdle = resolve;
    });
  }

  /** Runs events until `story` ends. */
  async run(story) {
    let ended = false;
    const end = () => {
      ended = true;
    };
    story.then(end, end);
    for (await null; ; ) {
      await promisesDone();
      if (ended) return story;
      this.step();
    }
  }

  private step() {
    const event = this.events.pop() ?? { at: this.time, run: this.takeIdleWaiter() };
    this.time = event.at;
    event.run();
  }

  private takeIdleWaiter() {
    const { whenIdle } = this;
    if (!whenIdle)
      throw new Error('The run waits for something that the scheduler does not control');
    this.whenIdle = undefined;
    return whenIdle;
  }
}
