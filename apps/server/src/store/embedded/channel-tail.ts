const KEPT_MEMBERS = 4;

export interface Member {
  id: string;
  seq: number;
}

/** A channel's last few changes, which answer a poll that is nearly up to date without a query. */
export class ChannelTail {
  /** Every member later than `completeAfter`, in order. */
  private members: Member[] = [];

  constructor(
    private completeAfter: number,
    public lastRemoval: number,
  ) {}

  get lastChange(): number {
    return Math.max(this.members.at(-1)?.seq ?? this.completeAfter, this.lastRemoval);
  }

  /** Undefined if the tail does not reach back that far. */
  membersAfter(seq: number): Member[] | undefined {
    return seq < this.completeAfter ? undefined : this.members.filter((member) => member.seq > seq);
  }

  add(member: Member): void {
    this.members.push(member);
    if (this.members.length > KEPT_MEMBERS) this.completeAfter = this.members.shift()?.seq ?? 0;
  }

  drop(seq: number): void {
    this.members = this.members.filter((member) => member.seq !== seq);
  }
}
