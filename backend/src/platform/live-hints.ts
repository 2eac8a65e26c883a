import { Injectable } from '@nestjs/common';

type HintTransport = {
  circleChanged(circleId: string, version: number): void;
  /** The user's open connections now hear of this circle too. */
  memberJoined(userId: string, circleId: string): void;
  inboxChanged(userId: string): void;
  /** Closes the user's connections. Those with a live session come back. */
  dropUser(userId: string): void;
};

/**
 * Tells connected phones that there is something to pull. Call it after the
 * commit. A lost hint costs only time, so nothing here waits or fails.
 */
@Injectable()
export class LiveHints implements HintTransport {
  private readonly transports: HintTransport[] = [];

  deliverThrough(transport: HintTransport): void {
    this.transports.push(transport);
  }

  circleChanged(circleId: string, version: number): void {
    for (const each of this.transports) each.circleChanged(circleId, version);
  }

  memberJoined(userId: string, circleId: string): void {
    for (const each of this.transports) each.memberJoined(userId, circleId);
  }

  inboxChanged(userId: string): void {
    for (const each of this.transports) each.inboxChanged(userId);
  }

  dropUser(userId: string): void {
    for (const each of this.transports) each.dropUser(userId);
  }
}
