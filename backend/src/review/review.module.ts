import { Module } from '@nestjs/common';
import { TimedJobs } from '../platform/timed-jobs';
import { AlertMailsService } from './alert-mails.service';
import { ReviewService } from './review.service';

@Module({
  providers: [ReviewService, AlertMailsService],
  exports: [ReviewService],
})
export class ReviewModule {
  constructor(
    jobs: TimedJobs,
    review: ReviewService,
    mails: AlertMailsService,
  ) {
    // Two jobs, so that a slow mail server holds up no alert.
    jobs.add({ name: 'review circles', run: (now) => review.reviewDue(now) });
    jobs.add({ name: 'email alerts', run: (now) => mails.sendDue(now) });
  }
}
