CREATE TABLE "room_members" (
	"room_id" "bytea" NOT NULL,
	"member_id" "bytea" NOT NULL,
	"sequence" bigint,
	"ciphertext" "bytea",
	"digest" "bytea" GENERATED ALWAYS AS (sha256(member_id || ciphertext)) STORED,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "room_members_pkey" PRIMARY KEY("room_id","member_id"),
	CONSTRAINT "room_members_marker_check" CHECK ((sequence is null) = (ciphertext is null))
);
--> statement-breakpoint
CREATE INDEX "room_members_blobs_idx" ON "room_members" USING btree ("room_id","member_id") WHERE ciphertext is not null;--> statement-breakpoint
CREATE INDEX "room_members_expires_at_idx" ON "room_members" USING btree ("expires_at");