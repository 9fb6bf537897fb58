import { html } from "./html.js";

/** The fuel gauge, timeline, pictures, signatures and payments. It follows `renderStyles`. */
export const CONTENT_STYLES = html`<style>
	.gauge {
		margin-top: 5px;
		font-size: 0;
	}
	.gauge i {
		display: inline-block;
		width: 11.5%;
		height: 9px;
		margin-right: 1%;
		border-radius: 3px;
		background: #e2ddd6;
	}
	.gauge .filled {
		background: #1663f0;
	}

	.event time {
		width: 190px;
		padding: 5px 18px 5px 0;
		color: #655b52;
	}
	.event .description {
		position: relative;
		padding: 5px 0 5px 18px;
		border-left: 2px solid #e2ddd6;
	}
	.dot {
		position: absolute;
		top: 9px;
		left: -6px;
		width: 10px;
		height: 10px;
		border-radius: 5px;
		background: currentColor;
	}

	.figures {
		font-size: 0;
	}
	figure {
		display: inline-block;
		font-size: 11.5px;
		vertical-align: top;
	}
	figcaption {
		margin-top: 4px;
	}
	.frame {
		position: relative;
		overflow: hidden;
		border-radius: 10px;
		background: #f7f4ef;
	}
	.frame.drawing {
		border: 1px solid #e2ddd6;
		background: #ffffff;
	}
	.frame > * {
		position: absolute;
		top: 0;
		left: 0;
		width: 100%;
		height: 100%;
	}
	.frame img {
		object-fit: contain;
	}
	.frame .absent {
		top: 50%;
		height: auto;
		padding: 0 10px;
		transform: translateY(-50%);
		font-size: 11.5px;
		text-align: center;
	}
	.signature {
		padding-bottom: 8px;
		margin-bottom: 8px;
		border-bottom: 1px solid #8f867c;
	}
	.signature .frame {
		background: none;
	}
	.payment .signed {
		width: 21%;
		padding: 0 12px;
	}
	.payment .end {
		width: 22%;
	}
	.voided {
		text-decoration: line-through;
		color: #655b52;
	}
</style>`;
