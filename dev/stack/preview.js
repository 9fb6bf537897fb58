import { createServer } from "node:http";
import path from "node:path";
import express from "express";
import { listenOnLoopback } from "../servers/listen.js";
import { runExpo } from "./expo.js";
import { DEV_DIRECTORY, LOCAL_DIRECTORY } from "./paths.js";

const EXPORT_DIRECTORY = path.join(LOCAL_DIRECTORY, "preview");

/** Builds the preview's production bundle. */
export async function exportPreview() {
	await runExpo(["export", "--platform", "web", "--output-dir", EXPORT_DIRECTORY], {
		cwd: DEV_DIRECTORY,
	});
}

export function serveExportedPreview() {
	return listenOnLoopback(createServer(express().use(express.static(EXPORT_DIRECTORY))));
}
