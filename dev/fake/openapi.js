import { readFileSync } from "node:fs";
import path from "node:path";
import Ajv from "ajv";
import addFormats from "ajv-formats";
import { parse } from "yaml";
import { BACKEND_DIRECTORY } from "../stack/paths.js";
import { createFieldProblem } from "./problem.js";

/** Ajv accepts OpenAPI's `nullable` only beside `type`. */
function expandNullable(key, value) {
	if (!value?.nullable || value.type) {
		return value;
	}
	const { nullable, ...schema } = value;
	return { anyOf: [schema, { type: "null" }] };
}

const openapi = parse(
	readFileSync(path.join(BACKEND_DIRECTORY, "api/openapi.yaml"), "utf8"),
	expandNullable,
);
const { components } = openapi;

const jsonValidator = addFormats(new Ajv({ strict: false }));
const textValidator = addFormats(
	new Ajv({ strict: false, coerceTypes: "array", useDefaults: true }),
);

/** The schema is compiled on first use. The result throws a Problem that names the first fault. */
function createCheck(ajv, schema, rootName) {
	let validate;
	return (value) => {
		validate ??= ajv.compile({ ...schema, components });
		if (!validate(value)) {
			const [{ instancePath, params, message }] = validate.errors;
			const names = [...instancePath.split("/"), params.missingProperty, params.additionalProperty];
			throw createFieldProblem(names.filter(Boolean).join(".") || rootName, message);
		}
	};
}

const checksBySchemaName = Object.fromEntries(
	Object.entries(components.schemas).map(([name, schema]) => [
		name,
		createCheck(jsonValidator, schema, "payload"),
	]),
);

export function checkSchema(schemaName, value) {
	checksBySchemaName[schemaName](value);
}

function resolveReference(object) {
	const [section, name] = object?.$ref?.split("/").slice(2) ?? [];
	return section ? components[section][name] : object;
}

function createParameterCheck(references) {
	const parameters = references.map(resolveReference);
	const schema = {
		required: parameters.filter(({ required }) => required).map(({ name }) => name),
		properties: Object.fromEntries(parameters.map((item) => [item.name, item.schema])),
	};
	return createCheck(textValidator, schema, "parameters");
}

function rejectUnknownFields(schema, value, pathPrefix = "") {
	const { properties = {} } = resolveReference(schema) ?? {};
	for (const name of value?.constructor === Object ? Object.keys(value) : []) {
		if (!Object.hasOwn(properties, name)) {
			throw createFieldProblem(pathPrefix + name, "is not a known field");
		}
		rejectUnknownFields(properties[name], value[name], `${pathPrefix}${name}.`);
	}
}

function describeOperation(template, method, operation, sharedParameters) {
	const content = resolveReference(operation.requestBody)?.content ?? {};
	const jsonSchema = content["application/json"]?.schema;
	const formSchema = content["multipart/form-data"]?.schema;
	const resultSchema = resolveReference(operation.responses[200])?.content?.["application/json"];
	return {
		operationId: operation.operationId,
		method,
		route: template.replace(/\{(\w+)\}/g, ":$1"),
		securitySchemes: (operation.security ?? openapi.security).flatMap(Object.keys),
		isMultipart: Boolean(formSchema),
		checkParameters: createParameterCheck([...sharedParameters, ...(operation.parameters ?? [])]),
		checkBody: formSchema
			? createCheck(textValidator, formSchema, "body")
			: createCheck(jsonValidator, jsonSchema, "body"),
		rejectUnknownFields: (body) => rejectUnknownFields(jsonSchema, body),
		checkResult: createCheck(jsonValidator, resultSchema?.schema, "result"),
	};
}

/** `checkParameters`, and `checkBody` of a multipart operation, convert text values in place. */
export const OPERATIONS = Object.entries(openapi.paths).flatMap(
	([template, { parameters = [], ...operations }]) =>
		Object.entries(operations).map(([method, operation]) =>
			describeOperation(template, method, operation, parameters),
		),
);
