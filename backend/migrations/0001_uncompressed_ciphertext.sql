-- Ciphertext does not compress, so PostgreSQL should not try on each upload.
ALTER TABLE "room_members" ALTER COLUMN "ciphertext" SET STORAGE EXTERNAL;
