/**
 * Lets summaries and retrospectives follow the entries and photos that they were written from.
 * Triggers set `needs_review` in the transaction of the change, so a killed process cannot miss one.
 */
export const TEXT_SOURCES_MIGRATION = `
  ALTER TABLE day_summaries ADD COLUMN source_hashes TEXT;
  ALTER TABLE day_summaries ADD COLUMN needs_review INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX day_summaries_by_review ON day_summaries (needs_review);

  ALTER TABLE retrospectives ADD COLUMN source_hashes TEXT;
  ALTER TABLE retrospectives ADD COLUMN needs_review INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX retrospectives_by_review ON retrospectives (needs_review);

  CREATE TRIGGER review_after_entry_insert AFTER INSERT ON entries BEGIN
    UPDATE day_summaries SET needs_review = 1 WHERE NEW.done AND date = NEW.date;
    UPDATE retrospectives SET needs_review = 1 WHERE month = substr(NEW.date, 1, 7);
  END;

  CREATE TRIGGER review_after_entry_update AFTER UPDATE ON entries BEGIN
    UPDATE day_summaries SET needs_review = 1
      WHERE (OLD.done OR NEW.done) AND date IN (OLD.date, NEW.date);
    UPDATE retrospectives SET needs_review = 1
      WHERE month IN (substr(OLD.date, 1, 7), substr(NEW.date, 1, 7));
  END;

  CREATE TRIGGER review_after_entry_delete AFTER DELETE ON entries BEGIN
    UPDATE day_summaries SET needs_review = 1 WHERE OLD.done AND date = OLD.date;
    UPDATE retrospectives SET needs_review = 1 WHERE month = substr(OLD.date, 1, 7);
  END;

  CREATE TRIGGER review_after_photo_insert AFTER INSERT ON photos BEGIN
    UPDATE day_summaries SET needs_review = 1 WHERE date = NEW.date;
    UPDATE retrospectives SET needs_review = 1 WHERE month = substr(NEW.date, 1, 7);
  END;

  CREATE TRIGGER review_after_photo_delete AFTER DELETE ON photos BEGIN
    UPDATE day_summaries SET needs_review = 1 WHERE date = OLD.date;
    UPDATE retrospectives SET needs_review = 1 WHERE month = substr(OLD.date, 1, 7);
  END;
`;
