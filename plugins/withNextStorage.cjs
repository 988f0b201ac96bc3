/**
 * Gives AsyncStorage its Room backend on Android, which starts from a copy of the default one's
 * database. The default one deletes that database, outbox and all, if it fails to open once.
 */
const { CodeGenerator, withGradleProperties, withMainApplication } = require("expo/config-plugins");

const PROPERTIES = {
	AsyncStorage_useNextStorage: "true",
	// AsyncStorage's own choices are for Kotlin 1.9. This KSP is the one for React Native's Kotlin,
	// and it can't compile a Room older than 2.7.
	AsyncStorage_next_kspVersion: "2.1.20-2.0.1",
	AsyncStorage_next_roomVersion: "2.7.2",
};

// Room copies the database's main file alone, and a phone that keeps a write-ahead log may have its
// latest sales only there.
const CHECKPOINT = `    val oldStorage = getDatabasePath("RKStorage")
    if (oldStorage.exists() && !getDatabasePath("AsyncStorage").exists()) {
      val mode = android.database.sqlite.SQLiteDatabase.OPEN_READWRITE
      android.database.sqlite.SQLiteDatabase.openDatabase(oldStorage.path, null, mode).use { database ->
        database.rawQuery("PRAGMA wal_checkpoint(FULL)", null).use { it.moveToFirst() }
      }
    }`;

function withCheckpoint(config) {
	return withMainApplication(config, (application) => {
		application.modResults.contents = CodeGenerator.mergeContents({
			src: application.modResults.contents,
			newSrc: CHECKPOINT,
			anchor: /super\.onCreate\(\)/,
			offset: 1,
			tag: "checkpoint-old-storage",
			comment: "    //",
		}).contents;
		return application;
	});
}

function withRoom(config) {
	return withGradleProperties(config, (gradle) => {
		gradle.modResults = [
			...gradle.modResults.filter(({ key }) => !(key in PROPERTIES)),
			...Object.entries(PROPERTIES).map(([key, value]) => ({ type: "property", key, value })),
		];
		return gradle;
	});
}

module.exports = (config) => withCheckpoint(withRoom(config));
